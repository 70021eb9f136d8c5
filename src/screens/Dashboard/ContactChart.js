import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { formatDate, formatNumber } from '../../utils';

const PLOT_HEIGHT = 72;
/** Stacked from the top. */
const SERIES = [
  {
    field: 'whatsappCount',
    labelKey: 'contact.whatsapp',
    color: colors.chartSecondary,
  },
  {
    field: 'callCount',
    labelKey: 'dashboard.chart.calls',
    color: colors.primaryLight,
  },
];

const countTaps = day => day.callCount + day.whatsappCount;
const sumField = (days, field) =>
  days.reduce((total, day) => total + day[field], 0);
const formatDay = day => formatDate(parseISO(day.date));

const Caption = props => (
  <Text variant="caption" color={colors.textSecondary} {...props} />
);

const Bar = ({ day, maxTapCount }) => (
  <View style={styles.column}>
    {countTaps(day) > 0 ? (
      <View style={styles.bar}>
        {SERIES.map(({ field, color }) => (
          <View
            key={field}
            style={{
              height: (PLOT_HEIGHT * day[field]) / maxTapCount,
              backgroundColor: color,
            }}
          />
        ))}
      </View>
    ) : (
      <View style={styles.emptyBar} />
    )}
  </View>
);

const Legend = ({ days }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.legend}>
      {[...SERIES].reverse().map(({ field, labelKey, color }) => (
        <View key={field} accessible style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="subheading" weight="bold">
            {formatNumber(sumField(days, field))}
          </Text>
          <Caption>{t(labelKey)}</Caption>
        </View>
      ))}
    </View>
  );
};

/** `days` are `{date, callCount, whatsappCount}`, oldest first and ending today. */
export const ContactChart = ({ days }) => {
  const { t } = useTranslation();
  const maxTapCount = Math.max(...days.map(countTaps));
  const busiestDay = days.find(day => countTaps(day) === maxTapCount);
  const summary =
    maxTapCount > 0
      ? t('dashboard.chart.peak', {
          tapCount: formatNumber(maxTapCount),
          date: formatDay(busiestDay),
        })
      : t('dashboard.chart.empty');
  const dailyTotals = days
    .map(day => `${formatDay(day)}: ${countTaps(day)}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" role="heading" style={styles.title}>
          {t('dashboard.chart.title')}
        </Text>
        <Caption>
          {t('dashboard.chart.period', { dayCount: days.length })}
        </Caption>
      </View>
      {maxTapCount > 0 ? <Legend days={days} /> : <Caption>{summary}</Caption>}
      <View accessible role="img" aria-label={dailyTotals} style={styles.plot}>
        {days.map(day => (
          <Bar key={day.date} day={day} maxTapCount={maxTapCount} />
        ))}
      </View>
      <View style={styles.row}>
        <Caption>{formatDay(days[0])}</Caption>
        {maxTapCount > 0 && (
          <Caption align="center" style={styles.title}>
            {summary}
          </Caption>
        )}
        <Caption>{t('dashboard.chart.today')}</Caption>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  title: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: spacing.gridGap,
    height: spacing.gridGap,
    borderRadius: radii.full,
  },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1 },
  bar: {
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  emptyBar: { height: spacing.xxs, backgroundColor: colors.divider },
});
