import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';

import { createPreviewServices } from './preview-services';
import { applyLearnerParameter } from './sample-learners';

const services = createPreviewServices();

applyLearnerParameter(services.storage).then(() => {
  registerRootComponent(() => createElement(App, { services }));
});
