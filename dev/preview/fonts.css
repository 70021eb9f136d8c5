@font-face {
  font-family: 'Montserrat-Medium';
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}
@font-face {
  font-family: 'Montserrat-SemiBold';
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: 'Montserrat-Bold';
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-Medium';
  src: url('../../src/assets/fonts/NotoSansDevanagari-Medium.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-SemiBold';
  src: url('../../src/assets/fonts/NotoSansDevanagari-SemiBold.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-Bold';
  src: url('../../src/assets/fonts/NotoSansDevanagari-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
