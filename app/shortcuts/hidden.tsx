export { HiddenShortcutsScreen as default } from '@/components/shortcuts/HiddenShortcutsScreen';
