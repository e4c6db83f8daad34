@font-face {
  font-family: MaterialDesignIcons;
  src: url('./icons.generated.woff2') format('woff2');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #d8e6ea;
}

/* The screens are drawn for a phone, so a wide window gets one column. */
#root {
  display: flex;
  max-width: 600px;
  margin: 0 auto;
  background: #fff;
}
