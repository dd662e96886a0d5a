import { USB_KEYBOARD, type ScriptedMessage } from '../../../dev/midi/createScriptedMidiPort';
import type { AppPage } from './AppPage';

export function setKeyboardConnected(app: AppPage, isConnected: boolean): Promise<void> {
  return app.page.evaluate(({ method, device }) => barline.services.midiPort[method](device), {
    method: isConnected ? ('connect' as const) : ('disconnect' as const),
    device: USB_KEYBOARD,
  });
}

function sendMessages(app: AppPage, messages: ScriptedMessage[]): Promise<void> {
  return app.page.evaluate((list) => list.forEach(barline.services.midiPort.send), messages);
}

export function tapPad(app: AppPage, number: number): Promise<void> {
  return sendMessages(
    app,
    [100, 0].map((value) => ({ messageType: 'note', number, value })),
  );
}

export function sendControlChanges(app: AppPage, number: number, values: number[]): Promise<void> {
  return sendMessages(
    app,
    values.map((value) => ({ messageType: 'cc', number, value })),
  );
}
