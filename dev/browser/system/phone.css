@import '../base.css';
@import 'maplibre-gl/dist/maplibre-gl.css';
@import '../map/map.css';

#phone,
.app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.app {
  isolation: isolate;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

.status-bar,
.notch,
.home-bar,
.notification {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 9%;
  font-size: 13px;
  line-height: 18px;
  mix-blend-mode: difference;
  pointer-events: none;

  > * {
    display: flex;
    align-items: center;
    gap: 4px;
  }
}

.notch {
  top: 10px;
  left: calc(50% - 50px);
  width: 100px;
  height: 28px;
  border-radius: 14px;
  background: #000;

  @media (orientation: landscape) {
    top: calc(50% - 50px);
    left: 10px;
    width: 28px;
    height: 100px;
  }
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 66px);
  width: 132px;
  height: 5px;
  border-radius: 3px;
  background: #8296b4;
}

.notification,
.prompt {
  border: 0;
  border-radius: 18px;
  background: #f2f3f7;
  color: #16181d;
  box-shadow: 0 6px 24px #0006;
}

.notification {
  inset: 52px 12px auto;
  padding: 12px 16px;
}

.prompt {
  width: 260px;
  padding: 0;
  text-align: center;
  overflow-wrap: anywhere;

  &::backdrop {
    background: #0008;
  }
  p {
    margin: 18px;
  }
  button {
    width: 100%;
    border-top: 1px solid #ccd;
  }
}

:where(.prompt, .home-screen) button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: #0b57c2;
  font: 15px BeVietnamPro-SemiBold;
  outline-offset: -6px;
  cursor: pointer;
}

.home-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  background: linear-gradient(#31405c, #4c3a5c);

  > button {
    color: #9fe3ff;
  }
  .notification {
    inset: auto 12px 40px;
    padding-bottom: 0;
  }
  .bubble {
    position: absolute;
    display: flex;
    align-items: center;
    gap: 10px;
    width: max-content;
    max-width: 288px;
    padding: 8px 16px;
    border: 1.5px solid #00f7ff;
    border-radius: 32px;
    background: #000814eb;
    color: #fff;
    text-align: left;
    touch-action: none;

    &[data-speeding='true'] {
      background: #b3120a;
    }
  }
  .speed {
    font: 28px BeVietnamPro-ExtraBold;
  }
  .limit {
    flex: 0 0 34px;
    border: 5px solid #e11b22;
    border-radius: 50%;
    background: #fff;
    color: #111418;
    font: 16px/34px BeVietnamPro-ExtraBold;
    text-align: center;
  }
}
