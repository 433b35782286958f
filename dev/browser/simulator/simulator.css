.simulator {
  flex: none;
  width: 400px;
  max-height: min(864px, 100vh - 32px);
  overflow-y: auto;
  border-radius: 18px;
  background: #fafaf8;
  box-shadow: 0 8px 28px rgb(2 48 71 / 14%);
  scrollbar-width: thin;
}
.simulator > header {
  display: grid;
  gap: 8px;
  padding: 16px;
}
.simulator details {
  border-top: 1px solid #e1e5e6;
}
.simulator summary {
  padding: 12px 16px;
  font:
    14px RobotoSlab_700Bold,
    serif;
  cursor: pointer;
}
.section-body {
  display: grid;
  gap: 10px;
  padding: 0 16px 16px;
}
.controls {
  color: #023047;
  font-size: 13px;
}
.controls h2 {
  margin: 0;
  font:
    18px RobotoSlab_700Bold,
    serif;
}
.controls p,
.controls legend {
  margin: 0;
  padding: 0;
  color: #566a75;
  line-height: 18px;
}
.controls fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.controls legend {
  margin-bottom: 4px;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.controls button {
  flex: auto;
  min-height: 32px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: #e5ebed;
  color: inherit;
  font:
    13px Roboto_500Medium,
    system-ui,
    sans-serif;
  cursor: pointer;
}
.controls button:hover {
  background: #d5dfe4;
}
.controls button:disabled {
  opacity: 0.5;
  cursor: default;
}
.controls button.primary,
.controls button[aria-pressed='true'] {
  background: #023047;
  color: white;
}
.controls input:not([type='checkbox']),
.controls select {
  box-sizing: border-box;
  width: 132px;
  height: 32px;
  padding: 0 8px;
  border: 1px solid #b4c0c6;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
.controls input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #0b7590;
}
