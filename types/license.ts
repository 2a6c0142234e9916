export interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}
