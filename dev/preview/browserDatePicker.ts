import type {DatePicker} from '../../src/capabilities/DeviceCapabilities';

function openDialog(type: 'date' | 'time', initialValue: string): Promise<string | null> {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `<form method="dialog">
    <input type="${type}" aria-label="Picked ${type}" required>
    <button value="ok">OK</button> <button formnovalidate>Cancel</button>
  </form>`;
  const input = dialog.querySelector('input') as HTMLInputElement;
  input.value = initialValue;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'ok' ? input.value : null);
    });
  });
}

export const browserDatePicker: DatePicker = {
  pickDate: initialDate => openDialog('date', initialDate),
  pickTime: initialTime => openDialog('time', initialTime),
};
