import { AtkinsonHyperlegible_400Regular } from "@expo-google-fonts/atkinson-hyperlegible/400Regular";
import { AtkinsonHyperlegible_700Bold } from "@expo-google-fonts/atkinson-hyperlegible/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Directed } from "@/components/common/Directed";
import { LastResort } from "@/components/common/LastResort";
import { Toasts } from "@/components/common/Toasts";
import { LookProvider, useLook } from "@/context/look";
import { ServicesProvider, useServices, useSetting } from "@/context/services";
import { useAwaited } from "@/hooks/useAwaited";
import { loadLocale } from "@/locales";
import type { Device } from "@/services/device/device";
import { openServices, type Services } from "@/services/services";
import { TYPEFACE } from "@/theme/type";
import { matchLanguage } from "@/utils/languages";
import { tidy } from "@/utils/tidy";
import { Crashed } from "./Crashed";
import { Navigation } from "./navigation/Navigation";

const FONTS = {
  [TYPEFACE.regular]: AtkinsonHyperlegible_400Regular,
  [TYPEFACE.bold]: AtkinsonHyperlegible_700Bold,
  ...Ionicons.font,
};

/** Android may make the screens anew while a recording or an upload goes on, and they must find the same services. */
const opened = new WeakMap<Device, Services>();

async function launch(opening: Promise<Device>) {
  // Without its fonts the app still works, in the system's.
  const fonts = tidy(loadAsync(FONTS));
  const device = await opening;
  try {
    const services = opened.get(device) ?? (await openServices(device));
    opened.set(device, services);
    return { services };
  } catch {
    return { apology: (await loadLocale(matchLanguage(device.system.languages()))).crash };
  } finally {
    await fonts;
    device.system.hideSplash();
  }
}

export function App({ device }: { device: Promise<Device> }) {
  const [attempt, setAttempt] = useState(0);
  return <Launch key={attempt} device={device} onRetry={() => setAttempt(attempt + 1)} />;
}

function Launch({ device, onRetry }: { device: Promise<Device>; onRetry(): void }) {
  const start = useCallback(() => launch(device), [device]);
  const { value } = useAwaited(start);
  const { services, apology } = value ?? {};
  if (!services) return apology ? <LastResort words={apology} onRetry={onRetry} /> : null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <I18nextProvider i18n={services.translator}>
            <LookProvider>
              <Shell />
            </LookProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Shell() {
  const services = useServices();
  const { dark } = useLook();
  // Delete All Data makes a new install id, and so starts the screens again from the tutorial.
  const installId = useSetting("installId");
  useEffect(() => void services.notices.attempt(services.resume()), [services]);
  return (
    <Directed>
      <StatusBar style={dark ? "light" : "dark"} />
      <Toasts>
        <ErrorBoundary FallbackComponent={Crashed}>
          <Navigation key={installId} />
        </ErrorBoundary>
      </Toasts>
    </Directed>
  );
}
