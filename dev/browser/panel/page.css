@import '../base.css';
@import './panel.css';

body {
  --phone-width: 390px;
  --phone-height: 844px;
  --panel-width: 420px;
  display: flex;
  background: radial-gradient(circle at 35% 40%, #182b48, #060c17 70%);
}

main {
  position: relative;
  flex: 1;
}

iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

@media (width > 760px) and (height > 480px) {
  iframe {
    top: 50%;
    left: 50%;
    width: min(var(--phone-width), 100% - 36px);
    height: min(var(--phone-height), 100% - 36px);
    border: 10px solid #000;
    border-radius: calc(
      min(var(--phone-width), var(--phone-height)) / 3 - 82px
    );
    box-shadow:
      0 0 0 2px #3b4a63,
      0 24px 60px #000a;
    translate: -50% -50%;
  }

  aside {
    width: var(--panel-width);
  }

  .handle {
    display: none;
  }
}

@media (width <= 760px) or (height <= 480px) {
  .drawer {
    position: fixed;
    inset: 0 auto 0 0;
    display: flex;
    flex-direction: row-reverse;
    align-items: center;
    pointer-events: none;

    > * {
      pointer-events: auto;
    }
    &[data-open='false'] .panel {
      display: none;
    }
  }

  .panel {
    width: min(var(--panel-width), 100vw - 32px);
  }

  .drawer .handle {
    padding: 12px 1px;
    border-radius: 0 8px 8px 0;
    font-size: 11px;
    writing-mode: vertical-rl;
    opacity: 0.85;
  }
}
