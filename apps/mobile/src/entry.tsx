import './platform/hermes/time-zones';
import 'expo-router/entry';
