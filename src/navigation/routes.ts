import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClaimStatus, HistoryType, Part, UserStatus } from '../services/schema.gen';

export type MechanicSection = 'history' | 'claims' | 'alerts' | 'manage';

export type MechanicTabParamList = {
    Home: undefined;
    History: { type: HistoryType } | undefined;
    Leaderboard: undefined;
    Profile: undefined;
};

export type AdminTabParamList = {
    AdminHome: undefined;
    Batches: undefined;
    Mechanics: { status: Exclude<UserStatus, 'deleted'> } | undefined;
    Claims: { status: ClaimStatus } | undefined;
    More: undefined;
};

export type StackParamList = {
    SignIn: undefined;
    Register: undefined;
    SetUp: undefined;
    AwaitingApproval: undefined;

    Notifications: undefined;
    EditProfile: undefined;
    ChangePin: undefined;

    MechanicTabs: NavigatorScreenParams<MechanicTabParamList>;
    Scan: undefined;
    Redeem: undefined;
    Refer: undefined;
    Upi: undefined;
    DeleteAccount: undefined;

    AdminTabs: NavigatorScreenParams<AdminTabParamList>;
    TodayScans: undefined;
    AddMechanic: undefined;
    MechanicDetail: { mechanicId: string; section?: MechanicSection };
    FraudAlerts: undefined;
    NewBatch: { part: Part } | undefined;
    BatchDetail: { batchId: string };
    Print: { batchId: string };
    Parts: undefined;
    PartPicker: undefined;
    NewPart: { name?: string; barcode?: string; isForNewBatch?: boolean } | undefined;
    EditPart: { partId: string };
    ImportParts: undefined;
    Verify: undefined;
    Reports: undefined;
    Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

type TabParamList = MechanicTabParamList & AdminTabParamList;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() from it.
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
        interface RootParamList extends StackParamList {}
    }
}
