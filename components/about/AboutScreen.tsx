import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppMark, AppText, Card, Icon, ListRow, Page, RowGroup, Section } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { version } from '@/package.json';

export function AboutScreen() {
  return (
    <Page title="About" isPushed isNarrow>
      <Card style={styles.hero}>
        <AppMark size={72} />
        <AppText variant="title">CoreGauge</AppText>
        <AppText variant="caption" isMuted>{`Version ${version}`}</AppText>
      </Card>
      <Section title="Privacy">
        <RowGroup>
          <ListRow
            icon="cloud-off-outline"
            tone="success"
            title="No internet access"
            subtitle="No accounts, adverts or analytics. CoreGauge collects nothing about you."
          />
          <ListRow
            icon="cellphone-lock"
            tone="success"
            title="Your data stays here"
            subtitle="It isn’t backed up, and leaves this phone only when you share or copy it."
          />
          <ListRow
            icon="flashlight"
            tone="success"
            title="The camera is only for the torch"
            subtitle="The Flashlight test asks for it. No picture is taken or stored."
          />
        </RowGroup>
      </Section>
      <Section title="Licences">
        <RowGroup>
          <ListRow
            icon="lock-open-variant-outline"
            title="The Unlicense"
            subtitle="CoreGauge is in the public domain: free for private and commercial use, without warranty."
          />
          <ListRow
            icon="text-box-multiple-outline"
            title="Open-source notices"
            subtitle="The libraries and fonts in this app"
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.push('/notices')}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
