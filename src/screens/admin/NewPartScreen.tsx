import { PartForm } from '../../components/parts/PartForm';
import type { StackScreenProps } from '../../navigation/routes';

export function NewPartScreen({ navigation, route }: StackScreenProps<'NewPart'>) {
    const { isForNewBatch, ...initialValues } = route.params ?? {};
    return (
        <PartForm
            initialValues={initialValues}
            onSaved={(part) => (isForNewBatch ? navigation.popTo('NewBatch', { part }) : navigation.goBack())}
        />
    );
}
