/* Shown while the scenario is being installed. */
#root:empty::before {
  content: 'Starting Jalon…';
  display: grid;
  flex: 1;
  place-items: center;
  background: #023047;
  color: white;
  font:
    18px system-ui,
    sans-serif;
}
.preview {
  position: fixed;
  inset: 0;
  display: flex;
  font-family: Roboto_400Regular, system-ui, sans-serif;
}
.preview.framed {
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  padding: 0 16px;
  overflow-x: auto;
  background: #dde3e6;
}
.framed .device {
  padding: 10px;
  border-radius: 46px;
  background: #10181d;
  box-shadow:
    0 0 0 2px #55636b,
    0 24px 48px rgb(2 48 71 / 28%);
}
.framed .device-screen {
  border-radius: 36px;
}
.device-screen {
  position: relative;
  overflow: clip;
  background: #023047;
}
.device-app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 28px;
  color: white;
  font:
    14px Roboto_500Medium,
    system-ui,
    sans-serif;
  pointer-events: none;
}
.status-bar time {
  flex: 1;
}
.home-indicator {
  position: absolute;
  bottom: 6px;
  left: calc(50% - 56px);
  width: 112px;
  height: 4px;
  border-radius: 2px;
  background: rgb(128 144 152 / 75%);
  pointer-events: none;
}
.system-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: rgb(0 0 0 / 45%);
}
.system-sheet {
  display: grid;
  flex: 1;
  gap: 10px;
  max-width: 440px;
  padding: 24px 20px 36px;
  border-radius: 24px 24px 0 0;
  background: #f4f5f7;
  overflow-wrap: anywhere;
}
.system-sheet.controls button {
  min-height: 48px;
  margin-top: 8px;
  font-size: 15px;
}
