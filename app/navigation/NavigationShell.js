import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { SignInSheet } from '../components/account/SignInSheet';
import { SheetHost } from '../components/feedback/SheetHost';
import { SignInProvider } from '../context/SignInContext';
import { colors } from '../design-system/tokens';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background },
};

/** The navigation container, with the sheets that are drawn above every screen. */
export function NavigationShell({ SignInExtras, children, ...containerProps }) {
  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <SignInProvider>
        <SheetHost>
          {children}
          <SignInSheet Extras={SignInExtras} />
        </SheetHost>
      </SignInProvider>
    </NavigationContainer>
  );
}
