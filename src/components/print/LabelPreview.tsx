import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, shadows, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { toSvgPath } from '../../printing/bitmap';
import type { LabelRenderer } from '../../printing/label/labelRenderer';
import type { LabelContent } from '../../printing/labelContent';

const PAPER_HEIGHT = 176;
export const PREVIEW_HEIGHT = PAPER_HEIGHT + 2 * spacing.md;

interface LabelImageProps {
    renderLabel: LabelRenderer;
    label: LabelContent;
}

interface LabelPreviewProps {
    renderLabel: LabelRenderer;
    /** Null while the label is loading. */
    label: LabelContent | null;
}

const LabelImage = memo(function LabelImage({ renderLabel, label }: LabelImageProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const bitmap = renderLabel(label);
    const { width, rows } = bitmap;

    return (
        <View
            accessible
            role="img"
            aria-label={t('print.previewDescription', { labelIndex: label.labelIndex, shortCode: label.shortCode })}
            style={[styles.paper, shadows.small, { backgroundColor: colors.paper }]}
        >
            <Svg
                width={(PAPER_HEIGHT * width) / rows.length}
                height={PAPER_HEIGHT}
                viewBox={`0 0 ${width} ${rows.length}`}
            >
                <Path d={toSvgPath(bitmap)} fill={colors.ink} />
            </Svg>
        </View>
    );
});

/** Draws the same bitmap that is sent to the printer. */
export function LabelPreview({ renderLabel, label }: LabelPreviewProps) {
    const { colors } = useTheme();
    return (
        <View style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}>
            {label && <LabelImage renderLabel={renderLabel} label={label} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: PREVIEW_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        borderWidth: 1
    },
    paper: { borderTopLeftRadius: radii.small, borderTopRightRadius: radii.small }
});
