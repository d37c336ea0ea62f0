import { Banner } from '@/components/ui';

export function SaveErrorBanner() {
  return (
    <Banner tone="danger" message="The result couldn’t be saved. Check the free storage and try again." />
  );
}
