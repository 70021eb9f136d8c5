import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Touchable } from '../../components/common';
import { OptionSheet } from '../../components/modals';
import { colors, radii, sizes, spacing } from '../../constants';
import { AREA_POINTS, BRUSH_RADII } from '../../features/previews/strokes';

const MODE_ICONS = { add: 'brush', remove: 'eraser' };
const DOT_SIZES = { small: spacing.sm, medium: spacing.lg, large: spacing.xl };

/** Sets `brush`, which is `{mode, radius}`, and paints a named area without a gesture. */
export const BrushControls = ({ brush, onChange, onStroke }) => {
  const { t } = useTranslation();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);

  return (
    <View style={styles.controls}>
      <View role="radiogroup" style={styles.modes}>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <Chip
            key={mode}
            role="radio"
            icon={icon}
            label={t(`visualizer.floor.${mode}`)}
            selected={mode === brush.mode}
            onPress={() => onChange({ ...brush, mode })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {Object.entries(BRUSH_RADII).map(([name, radius]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`visualizer.floor.brushes.${name}`)}
            aria-checked={radius === brush.radius}
            onPress={() => onChange({ ...brush, radius })}
            style={[
              styles.brush,
              radius === brush.radius && styles.selectedBrush,
            ]}
          >
            <View
              style={[
                styles.dot,
                { width: DOT_SIZES[name], height: DOT_SIZES[name] },
              ]}
            />
          </Touchable>
        ))}
        <IconButton
          icon="view-grid-plus-outline"
          label={t('visualizer.floor.byArea')}
          onPress={() => setIsAreaSheetOpen(true)}
        />
      </View>
      <OptionSheet
        visible={isAreaSheetOpen}
        title={t('visualizer.floor.byArea')}
        options={Object.keys(AREA_POINTS).map(area => ({
          value: area,
          label: t(`visualizer.floor.areas.${area}`),
        }))}
        onSelect={area =>
          onStroke({
            mode: brush.mode,
            radius: BRUSH_RADII.large,
            points: AREA_POINTS[area],
          })
        }
        onClose={() => setIsAreaSheetOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
  modes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  brush: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.full,
  },
  selectedBrush: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  dot: { borderRadius: radii.full, backgroundColor: colors.primary },
});
