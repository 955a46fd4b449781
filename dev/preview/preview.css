body {
  display: flex;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 20px;
  background: #dde2ec;
  color: #0f172a;
  font: 13px/1.45 PlusJakartaSans-Regular;
}

#phone {
  display: flex;
  flex: none;
  width: 390px;
  max-height: 844px;
  overflow: clip;
  border-radius: 24px;
  box-shadow: 0 12px 40px #152d5e33;
}

/* Android draws no focus ring in a text input, and its scroll bars take no space. */
#phone * {
  scrollbar-width: none;
}
#phone :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text on Android. */
#phone textarea {
  field-sizing: content;
  align-content: center;
}

#panel {
  width: 440px;
  overflow-y: auto;
}
#panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
#panel h2 {
  margin: 0;
  font: 15px PlusJakartaSans-Bold;
}
#panel p {
  margin: 0;
  color: #566175;
}
#panel code {
  font: 13px JetBrainsMono-Bold;
  color: #0f172a;
  user-select: all;
}
#panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}
#panel :is(button, select, input[type='text']) {
  padding: 6px 12px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: 13px PlusJakartaSans-SemiBold;
}
#panel button {
  cursor: pointer;
}
#panel button[aria-pressed='true'] {
  border-color: #1d4ed8;
  background: #dbeafe;
  color: #1d4ed8;
}

dialog {
  border: 0;
  border-radius: 16px;
}

/* A phone-sized window shows the app alone. */
@media (max-width: 700px) {
  body {
    padding: 0;
  }
  #phone {
    width: 100vw;
    max-height: none;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
