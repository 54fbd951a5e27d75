export {ForgotScreen} from '../screens/Access/ForgotScreen';
export {RegisterScreen} from '../screens/Access/RegisterScreen';
export {SavedSummaryScreen} from '../screens/Access/SavedSummaryScreen';
export {SignInScreen} from '../screens/Access/SignInScreen';
export {SignedInTabs} from './SignedInTabs';
