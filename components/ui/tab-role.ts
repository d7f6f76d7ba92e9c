import { Platform } from 'react-native';

/** iOS has no trait for `tab`, so VoiceOver would not announce one as a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
