/* Stands in for a system alert, in the system's light or dark scheme. */
.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(320px, 100vw - 48px);
  margin: auto;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;
  background: Field;
  color: CanvasText;
  font:
    16px/1.4 Nunito_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog h2 {
  margin: 0 0 12px;
  font:
    22px Nunito_700Bold,
    sans-serif;
}

.system-dialog input {
  box-sizing: border-box;
  width: 100%;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
  background: none;
  font-size: 24px;
}

.system-dialog .actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  margin: 12px -12px 0;
}

.system-dialog button {
  min-width: 64px;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 24px;
  color: light-dark(#006fae, #8ccdff);
  font:
    15px Nunito_700Bold,
    sans-serif;
}

.system-dialog button.destructive {
  color: light-dark(firebrick, lightpink);
}
