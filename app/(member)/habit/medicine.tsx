/** The Medicine starter. */
export { MedicineForm as default } from '@/components/habits/MedicineForm';
