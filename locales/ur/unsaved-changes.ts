export const unsavedChanges = {
  title: "تبدیلیاں چھوڑ دیں؟",
  message: "آپ نے یہاں جو لکھا ہے وہ ابھی محفوظ نہیں ہوا۔",
  discard: "چھوڑ دیں",
  keepEditing: "لکھنا جاری رکھیں",
}
