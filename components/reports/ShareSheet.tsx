import { Icon, ListRow, RowGroup, Sheet } from '@/components/ui';

/** `format` is also the file extension. */
const SHARE_OPTIONS = [
  {
    format: 'pdf',
    icon: 'file-chart-outline',
    tone: 'danger',
    title: 'PDF',
    subtitle: 'With charts, for a ticket or a printer',
  },
  {
    format: 'txt',
    icon: 'text-box-outline',
    tone: 'system',
    title: 'Plain text',
    subtitle: 'For an email or a chat',
  },
  {
    format: 'json',
    icon: 'code-json',
    tone: 'accent',
    title: 'JSON',
    subtitle: 'To import on another phone',
  },
] as const;

export type ShareFormat = (typeof SHARE_OPTIONS)[number]['format'];

interface ShareSheetProps {
  isOpen: boolean;
  onSelect: (format: ShareFormat) => void;
  onClose: () => void;
}

export function ShareSheet({ isOpen, onSelect, onClose }: ShareSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Share as" onClose={onClose}>
      <RowGroup>
        {SHARE_OPTIONS.map(({ format, ...rowProps }) => (
          <ListRow
            key={format}
            {...rowProps}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onSelect(format)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
