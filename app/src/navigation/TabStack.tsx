import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';

import {Fill} from '../components/containers/Layout';
import {ActivityScreen} from '../screens/Activity/ActivityScreen';
import {ReportScreen} from '../screens/Activity/ReportScreen';
import {SpendingScreen} from '../screens/Activity/SpendingScreen';
import {TransactionScreen} from '../screens/Activity/TransactionScreen';
import {ConvertScreen} from '../screens/Emi/ConvertScreen';
import {PlanScreen} from '../screens/Emi/PlanScreen';
import {PlansScreen} from '../screens/Emi/PlansScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {PaymentResultScreen} from '../screens/Paying/PaymentResultScreen';
import {PayScreen} from '../screens/Paying/PayScreen';
import {ChangePasswordScreen} from '../screens/Profile/ChangePasswordScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {ChangePinScreen} from '../screens/Services/ChangePinScreen';
import {ControlsScreen} from '../screens/Services/ControlsScreen';
import {LostScreen} from '../screens/Services/LostScreen';
import {NewCardScreen} from '../screens/Services/NewCardScreen';
import {ReplaceScreen} from '../screens/Services/ReplaceScreen';
import {RequestScreen} from '../screens/Services/RequestScreen';
import {RequestsScreen} from '../screens/Services/RequestsScreen';
import {ServicesScreen} from '../screens/Services/ServicesScreen';
import {StatementsScreen} from '../screens/StatementsScreen';
import {useStored} from '../store';
import type {RouteProps, StackRoutes, TabName} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const STARTS: Record<TabName, FC<RouteProps<'Start'>>> = {
  Home: HomeScreen,
  Activity: ActivityScreen,
  Emi: PlansScreen,
  Services: ServicesScreen,
  Profile: ProfileScreen,
};

export const TabStack: FC<{route: {name: TabName}}> = ({route}) => {
  // Switching cards starts every screen afresh, so that none goes on showing the other card's figures.
  const cardSwitches = useStored(state => state.session.cardSwitches);
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => (
        <Fill key={cardSwitches} role="main">
          {children}
        </Fill>
      )}>
      <Stack.Screen name="Start" component={STARTS[route.name]} />
      <Stack.Screen name="Pay" component={PayScreen} />
      <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
      <Stack.Screen name="Statements" component={StatementsScreen} />
      <Stack.Screen name="Spending" component={SpendingScreen} />
      <Stack.Screen name="Transaction" component={TransactionScreen} />
      <Stack.Screen name="Convert" component={ConvertScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Lost" component={LostScreen} />
      <Stack.Screen name="Replace" component={ReplaceScreen} />
      <Stack.Screen name="NewCard" component={NewCardScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="Controls" component={ControlsScreen} />
      <Stack.Screen name="Requests" component={RequestsScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </Stack.Navigator>
  );
};
