import { useState } from 'react';

import type { Credentials } from '../hooks/auth/useSignInMutation';
import { useDistributorQuery } from '../hooks/useDistributorQuery';
import { AwaitingApprovalScreen } from '../screens/auth/AwaitingApprovalScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, stackScreenOptions } from './stack';

export function AuthNavigator() {
    const isEmptySystem = useDistributorQuery().data?.isSetUp === false;
    // A pending account has no token. Its PIN stays in this state and never reaches storage or route parameters.
    const [pendingCredentials, setPendingCredentials] = useState<Credentials>();

    function renderScreens() {
        if (pendingCredentials) {
            return (
                <Stack.Screen name="AwaitingApproval">
                    {() => (
                        <AwaitingApprovalScreen
                            credentials={pendingCredentials}
                            onExit={() => setPendingCredentials(undefined)}
                        />
                    )}
                </Stack.Screen>
            );
        }
        if (isEmptySystem) {
            return (
                <Stack.Screen name="SetUp">
                    {() => <RegisterScreen accountRole="admin" onPending={setPendingCredentials} />}
                </Stack.Screen>
            );
        }
        return (
            <>
                <Stack.Screen name="SignIn">{() => <SignInScreen onPending={setPendingCredentials} />}</Stack.Screen>
                <Stack.Screen name="Register">
                    {() => <RegisterScreen accountRole="mechanic" onPending={setPendingCredentials} />}
                </Stack.Screen>
            </>
        );
    }

    return <Stack.Navigator screenOptions={stackScreenOptions}>{renderScreens()}</Stack.Navigator>;
}
