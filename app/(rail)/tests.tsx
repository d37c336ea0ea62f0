export { TestsScreen as default } from '@/components/hardwareTests/TestsScreen';
