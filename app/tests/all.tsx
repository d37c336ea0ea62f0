export { GuidedRunScreen as default } from '@/components/hardwareTests/GuidedRunScreen';
