<!-- Android keeps only the alpha of a notification's icon, so the dot is a hole. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,2A7.5,7.5 0 0 1 19.5,9.5C19.5,14.1 15.3,18.9 12.8,21.6A1.09,1.09 0 0 1 11.2,21.6C8.7,18.9 4.5,14.1 4.5,9.5A7.5,7.5 0 0 1 12,2ZM12,6.3A3.2,3.2 0 0 0 12,12.7A3.2,3.2 0 0 0 12,6.3Z" />
</vector>
