import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';

export function openContact(studentId) {
  router.navigate(PATHS.studentContact(studentId));
}
