export { EditShortcutScreen as default } from '@/components/shortcuts/EditShortcutScreen';
