import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { getLocalDate } from '../../domain/calendar.js';
import { useAccountState } from '../../hooks/useAccountState.js';
import TabBarItem from './TabBarItem.jsx';

const TAB_ICONS = { index: 'today', search: 'search', history: 'history', settings: 'settings' };

function hasRejectionToday({ rejections, today, timeZone }) {
  const latest = rejections[rejections.length - 1];
  return Boolean(latest) && getLocalDate(latest.createdAt, timeZone) === today;
}

/** The `tabBar` of expo-router's Tabs. Unlike the default one, it grows with large text. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useAppearance();
  const hasHistoryAlert = useAccountState(hasRejectionToday);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceContainer, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          icon={TAB_ICONS[route.name]}
          label={descriptors[route.key].options.title}
          alertLabel={route.name === 'history' && hasHistoryAlert ? STRINGS.history.tabAlert : null}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', justifyContent: 'center' } });
