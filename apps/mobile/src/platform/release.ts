import Constants from 'expo-constants';

export const release = `lectern@${Constants.expoConfig?.version}`;
