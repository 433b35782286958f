export const positionTexts = {
  source: { phone: 'Phone GPS', mocked: 'Mock location' },
  fixType: {
    none: 'No fix',
    autonomous: 'Autonomous',
    dgnss: 'DGNSS',
    rtkFloat: 'RTK float',
    rtkFixed: 'RTK fixed',
  },
};
