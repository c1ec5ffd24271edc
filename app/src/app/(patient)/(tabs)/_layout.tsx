export { PatientTabs as default } from '../../../navigation/patient-tabs';
