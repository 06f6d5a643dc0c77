import type { KeyboardTypeOptions } from 'react-native';
import * as v from 'valibot';

import { i18n } from '../../i18n/i18n';
import type { Settings } from '../../services/schema.gen';
import { formatRupees, PAISE_PER_RUPEE } from '../../utils/formatters';
import {
    createRequiredTextSchema,
    createWholeNumberSchema,
    maxLengths,
    parsePaise,
    toLatinDigits
} from '../../utils/validation';

const MAX_REFERRAL_BONUS = 100_000;
const MAX_MIN_REDEEM = 1_000_000;
const MAX_PAISE_PER_POINT = 100_000;

export type TextSettingName = 'distributorName' | 'supportPhone' | 'referralBonus' | 'minRedeem' | 'paisePerPoint';

interface TextSetting {
    keyboardType: KeyboardTypeOptions;
    getInitialText: (settings: Settings) => string;
    /** Converts the typed text to the request's value. */
    schema: v.GenericSchema<string, string | number>;
}

const getPointValueMessage = () => i18n.t('settings.pointValueInvalid', { max: formatRupees(MAX_PAISE_PER_POINT) });

/** The settings that are edited in a single text field. */
export const textSettings: Record<TextSettingName, TextSetting> = {
    distributorName: {
        keyboardType: 'default',
        getInitialText: ({ distributorName }) => distributorName,
        schema: createRequiredTextSchema(maxLengths.name)
    },
    supportPhone: {
        keyboardType: 'phone-pad',
        getInitialText: ({ supportPhone = '' }) => supportPhone,
        schema: v.pipe(v.string(), v.trim(), v.transform(toLatinDigits))
    },
    referralBonus: {
        keyboardType: 'number-pad',
        getInitialText: ({ referralBonus }) => String(referralBonus),
        schema: createWholeNumberSchema(0, MAX_REFERRAL_BONUS)
    },
    minRedeem: {
        keyboardType: 'number-pad',
        getInitialText: ({ minRedeem }) => String(minRedeem),
        schema: createWholeNumberSchema(1, MAX_MIN_REDEEM)
    },
    paisePerPoint: {
        keyboardType: 'decimal-pad',
        getInitialText: ({ paisePerPoint }) => (paisePerPoint ? (paisePerPoint / PAISE_PER_RUPEE).toFixed(2) : ''),
        schema: v.pipe(
            v.string(),
            v.transform(parsePaise),
            v.number(getPointValueMessage),
            v.maxValue(MAX_PAISE_PER_POINT, getPointValueMessage)
        )
    }
};
