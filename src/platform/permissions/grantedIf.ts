export const grantedIf = (granted: boolean) => (granted ? 'granted' : 'denied');
