import { StyleSheet, View } from 'react-native';

import { Bar, LineChart } from '@/components/charts';
import { AppText, Badge, Card } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import type { DetailField } from '@/lib/details/fields';
import { formatClock, formatInteger, NOT_AVAILABLE } from '@/lib/format/quantities';
import type { DocumentCard, DocumentCurve } from '@/lib/reports/document/model';

/** Denser than `ValueRow`: it is not a touch target, and a report has a hundred of them. */
function FieldRow({ label, caption, value }: DetailField) {
  const isUnavailable = value === NOT_AVAILABLE;
  return (
    <View accessible style={styles.row}>
      <View style={styles.fieldLabel}>
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="meta" isMuted>
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText
        variant={isUnavailable ? 'caption' : 'label'}
        isMuted={isUnavailable}
        isNumeric
        style={styles.fieldValue}
      >
        {value}
      </AppText>
    </View>
  );
}

function CurveView({ title, tone, unit, values, intervalS, rangeIncludes, summary }: DocumentCurve) {
  const { tones } = useTheme();
  return (
    <View style={styles.curve}>
      <FieldRow label={title} value={summary} />
      <LineChart
        series={[{ label: title, color: tones[tone], values }]}
        unit={unit}
        rangeIncludes={rangeIncludes}
        formatValue={(value) => `${formatInteger(value)} ${unit}`}
        formatTime={(index) => formatClock((index + 1) * intervalS)}
      />
    </View>
  );
}

export function DocumentCardView({ card }: { card: DocumentCard }) {
  const { colors, tones } = useTheme();
  const { title, caption, badge, headline, paragraphs, bars, curves, fields } = card;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" isMuted>
              {caption}
            </AppText>
          ) : null}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {headline && (
        <AppText variant="title" isNumeric>
          {headline.value}{' '}
          <AppText variant="caption" isMuted>
            {headline.label}
          </AppText>
        </AppText>
      )}
      {paragraphs?.map((paragraph, index) => (
        <AppText key={index} variant="caption">
          {paragraph}
        </AppText>
      ))}
      {bars?.map((bar, index) => (
        <View key={index} style={styles.group}>
          <FieldRow {...bar} />
          <Bar fraction={bar.fraction} color={tones.accent} height={8} />
        </View>
      ))}
      {curves?.map((curve) => (
        <CurveView key={curve.title} {...curve} />
      ))}
      {fields?.map((field, index) => (
        <View key={index} style={[styles.field, { borderColor: colors.border }]}>
          <FieldRow {...field} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  group: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  curve: { gap: SPACING.sm, paddingTop: SPACING.xs },
  field: { paddingTop: SPACING.sm, borderTopWidth: 1 },
  fieldLabel: { maxWidth: '60%' },
  fieldValue: { flex: 1, textAlign: 'right' },
});
