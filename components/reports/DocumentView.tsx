import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { DocumentSection, ReportDocument } from '@/lib/reports/document/model';

import { DocumentCardView } from './DocumentCardView';
import { DocumentHeader } from './DocumentHeader';
import { SECTION_STYLES } from './sectionStyles';

function SectionTitle({ section }: { section: DocumentSection }) {
  const { icon, tone } = SECTION_STYLES[section.key];
  return (
    <View style={styles.sectionTitle}>
      <IconTile name={icon} tone={tone} size={28} />
      <AppText variant="section" role="heading">
        {section.title}
      </AppText>
    </View>
  );
}

export function DocumentView({ reportDocument }: { reportDocument: ReportDocument }) {
  const items = reportDocument.sections.flatMap((section) =>
    section.cards.map((card) => ({ section, card })),
  );
  return (
    <VirtualList
      data={items}
      ListHeaderComponent={<DocumentHeader {...reportDocument} />}
      renderItem={({ item: { section, card } }) => (
        <View style={styles.item}>
          {card === section.cards[0] && <SectionTitle section={section} />}
          <DocumentCardView card={card} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingTop: SPACING.md },
  sectionTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
});
