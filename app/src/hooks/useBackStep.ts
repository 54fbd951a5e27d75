import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Android's button, iOS's swipe and the browser's Back. Leaving by a tab or a link is not held up. */
const GOING_BACK = ['GO_BACK', 'POP', 'RESET'];

export const useBackStep = (onBack: (() => void) | undefined): void => {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({data: {action}}) =>
    GOING_BACK.includes(action.type) && navigation.isFocused() ? onBack?.() : navigation.dispatch(action),
  );
};
