@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../android/app/src/main/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../android/app/src/main/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../android/app/src/main/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../android/app/src/main/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../android/app/src/main/assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
