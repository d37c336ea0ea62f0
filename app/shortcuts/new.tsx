export { ShortcutForm as default } from '@/components/shortcuts/ShortcutForm';
