/** What outlives a restart of the app, and what the app hands to the system. */
const phone = (global.phone ??= {});

function resetPhone(records = {}) {
  Object.assign(phone, {
    disk: new Map(Object.entries(records)),
    /** The keys of each batch that was written. */
    writes: [],
    /** Called before each storage operation; it throws to make that fail. */
    fault: () => {},
    clipboard: '',
    connection: { type: 'wifi', isConnected: true },
    shared: [],
    files: {},
    /** The paths that the file picker answers with. */
    picked: [],
    separators: { decimalSeparator: '.', groupingSeparator: ',' },
    /** The root view's size, where it is not the window's. */
    frame: null,
    haptics: [],
  });
}

const record = (data, version = 1) => JSON.stringify({ version, data });

const stored = prefix =>
  [...phone.disk].flatMap(([key, text]) =>
    key.startsWith(prefix) && text ? JSON.parse(text).data : [],
  );

module.exports = { phone, resetPhone, record, stored };
