import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { AudioScreen } from "@/app/screens/AudioScreen";
import { CaptureScreen } from "@/app/screens/CaptureScreen";
import { ChatScreen } from "@/app/screens/ChatScreen";
import { ConversationScreen } from "@/app/screens/ConversationScreen";
import { CoursesScreen } from "@/app/screens/CoursesScreen";
import { DeckScreen } from "@/app/screens/DeckScreen";
import { LanguageScreen } from "@/app/screens/LanguageScreen";
import { PagesScreen } from "@/app/screens/PagesScreen";
import { PhotoScreen } from "@/app/screens/PhotoScreen";
import { PhotographScreen } from "@/app/screens/PhotographScreen";
import { PrivacyScreen } from "@/app/screens/PrivacyScreen";
import { RecordingScreen } from "@/app/screens/RecordingScreen";
import { ReviewScreen } from "@/app/screens/ReviewScreen";
import { SearchScreen } from "@/app/screens/SearchScreen";
import { SettingsScreen } from "@/app/screens/SettingsScreen";
import { StorageScreen } from "@/app/screens/StorageScreen";
import { TutorialScreen } from "@/app/screens/TutorialScreen";
import { VisionScreen } from "@/app/screens/VisionScreen";
import { VoicesScreen } from "@/app/screens/VoicesScreen";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import type { StackRoutes, TabRoutes } from "@/utils/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Vision" component={VisionScreen} />
      <Tab.Screen name="Audio" component={AudioScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { colors, dark, direction, reduceMotion } = useLook();
  const { settings, notices } = useServices();
  const [first] = useState<keyof StackRoutes>(() =>
    settings.state.getState().tutorialSeen ? "Tabs" : "Tutorial",
  );
  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      onStateChange={() => notices.events.emit("movedOn")}
    >
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? "none" : "default",
          // From iOS 26 a swipe anywhere would go back, even one on a slider or a wide table.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Recording" component={RecordingScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Photograph" component={PhotographScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Pages" component={PagesScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Courses" component={CoursesScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Deck" component={DeckScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Voices" component={VoicesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
