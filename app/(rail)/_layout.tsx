export { RailLayout as default } from '@/components/shell/RailLayout';
