import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/components/App';
import { createAndroidServices } from '@/services/createAndroidServices';
import { addDroppedTaskRecovery } from '@/widgets/droppedTaskRecovery';
import { createWidgetTaskHandler } from '@/widgets/widgetTaskHandler';

// The headless widget task evaluates this file too, so launch work belongs in the root layout.
const services = createAndroidServices();

registerRootComponent(() => <App services={services} />);
registerWidgetTaskHandler(addDroppedTaskRecovery(createWidgetTaskHandler(services), services.widgetHost));
