@font-face {
  font-family: BeVietnamPro-Regular;
  src: url('@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf');
}
@font-face {
  font-family: BeVietnamPro-SemiBold;
  src: url('@expo-google-fonts/be-vietnam-pro/600SemiBold/BeVietnamPro_600SemiBold.ttf');
}
@font-face {
  font-family: BeVietnamPro-ExtraBold;
  font-weight: 800;
  src: url('@expo-google-fonts/be-vietnam-pro/800ExtraBold/BeVietnamPro_800ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #07111f;
  color: #fff;
  color-scheme: dark;
  font:
    14px/1.45 BeVietnamPro-Regular,
    sans-serif;
}

strong {
  font-family: BeVietnamPro-SemiBold, sans-serif;
  font-weight: normal;
}
