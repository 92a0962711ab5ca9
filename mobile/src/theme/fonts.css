/* The web build makes these files: see scripts/lib/smallFonts.js. */
@font-face {
  font-family: Noto;
  src: url(NotoSansDevanagari_400Regular.woff2);
  font-display: swap;
}
@font-face {
  font-family: Noto;
  font-weight: 700;
  src: url(NotoSansDevanagari_700Bold.woff2);
  font-display: swap;
}
@font-face {
  font-family: Icons;
  src: url(MaterialCommunityIcons.woff2);
  font-display: block;
}
.icon {
  flex: none;
  position: relative;
  width: 1em;
  height: 1em;
  font-family: Icons;
  line-height: 1;
  user-select: none;
}
