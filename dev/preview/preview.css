html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde3e5;
  color: #1a1a1a;
  font:
    14px/1.4 'Montserrat-Medium',
    sans-serif;
}
.stage iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #101718;
  border-radius: 42px;
  background: #ffffff;
}
.stage aside {
  width: 280px;
}
.stage h2 {
  margin: 28px 0 8px;
  font:
    16px 'Montserrat-SemiBold',
    sans-serif;
}
.stage p {
  margin: 0;
  color: #5b6270;
}
.stage dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  margin: 0;
}
.stage dd,
.stage output {
  margin: 0;
  user-select: all;
}
.stage output {
  display: block;
  font:
    32px 'Montserrat-Bold',
    sans-serif;
  letter-spacing: 4px;
}
@media (max-width: 780px) {
  .stage {
    gap: 16px;
  }
  .stage aside {
    width: auto;
  }
}
