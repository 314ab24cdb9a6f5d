export const TRANSPORT_ICONS = {
  wifi: 'wifi',
  usb: 'flash-outline',
  hotspot: 'phone-portrait-outline',
};
