export const STATUS_LOOKS = {
  loaded: { icon: 'package-variant-closed', tone: 'info' },
  on_way: { icon: 'truck-fast-outline', tone: 'info' },
  reached: { icon: 'flag-checkered', tone: 'good' },
  delayed: { icon: 'clock-alert-outline', tone: 'amber' },
};

export const WAITING_LOOK = { icon: 'cloud-upload-outline', tone: 'amber' };
