export { SingleTestScreen as default } from '@/components/hardwareTests/SingleTestScreen';
