export { PushPromptScreen as default } from '../features/onboarding/push-prompt-screen';
