import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { spacing } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSavePartMutation } from '../../hooks/parts/useParts';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { Part } from '../../services/schema.gen';
import { createOptionalTextSchema, createRequiredTextSchema, maxLengths } from '../../utils/validation';
import { FormScreen } from '../FormScreen';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { BarcodeScanner } from './BarcodeScanner';

const schema = v.object({
    name: createRequiredTextSchema(maxLengths.partName),
    sku: createRequiredTextSchema(maxLengths.sku),
    barcode: createOptionalTextSchema(maxLengths.barcode)
});

interface PartFormProps extends PropsWithChildren {
    /** With an `id` the form edits that part; without one it creates a part. */
    initialValues: Partial<Part>;
    onSaved: (part: Part) => void;
}

export function PartForm({ initialValues, onSaved, children }: PartFormProps) {
    const { id, name = '', sku = '', barcode = '' } = initialValues;
    const { t } = useTranslation();
    const { showSuccess } = useToast();
    const saveMutation = useSavePartMutation(id);
    const [isScannerOpen, setIsScannerOpen] = useState(false);

    const form = useValidatedForm({
        schema,
        defaultValues: { name, sku, barcode },
        onSubmit: async (fields) => {
            const part = await saveMutation.mutateAsync(fields);
            showSuccess(t('parts.saved'));
            onSaved(part);
        }
    });

    function openScanner() {
        Keyboard.dismiss();
        setIsScannerOpen(true);
    }

    return (
        <FormScreen title={t(id ? 'parts.edit' : 'parts.new')} form={form} submitLabel={t('parts.save')}>
            <TextField
                form={form}
                name="name"
                nextField="sku"
                label={t('parts.name')}
                hint={t('parts.nameHint')}
                icon="cube-outline"
            />
            <TextField
                form={form}
                name="sku"
                nextField="barcode"
                label={t('parts.sku')}
                hint={t('parts.skuHint')}
                icon="pricetag-outline"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <TextField
                form={form}
                name="barcode"
                label={t('common.optional', { label: t('parts.barcode') })}
                hint={t('parts.barcodeHint')}
                icon="barcode-outline"
                autoCapitalize="characters"
                autoCorrect={false}
                trailing={
                    <View style={styles.scanButton}>
                        <IconButton
                            icon="camera-outline"
                            variant="tinted"
                            label={t('parts.scanBarcode')}
                            onPress={openScanner}
                        />
                    </View>
                }
            />
            {children}
            {isScannerOpen && (
                <BarcodeScanner
                    onScan={(payload) => form.setValue('barcode', payload, { shouldDirty: true, shouldValidate: true })}
                    onClose={() => setIsScannerOpen(false)}
                />
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    scanButton: { marginRight: spacing.xs }
});
