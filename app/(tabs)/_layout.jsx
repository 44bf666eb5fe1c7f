import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../components/shell/TabBar.jsx';
import { STRINGS } from '../../constants/strings.js';
import { SelectedDayProvider } from '../../context/SelectedDayContext.jsx';

export default function MainTabs() {
  return (
    <SelectedDayProvider>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" options={{ title: STRINGS.tabs.today }} />
        <Tabs.Screen name="search" options={{ title: STRINGS.tabs.search }} />
        <Tabs.Screen name="history" options={{ title: STRINGS.tabs.history }} />
        <Tabs.Screen name="settings" options={{ title: STRINGS.tabs.settings }} />
      </Tabs>
    </SelectedDayProvider>
  );
}
