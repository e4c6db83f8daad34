<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Keeps the pin inside the 66 dp circle that no launcher's mask cuts. -->
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="24"
        android:translateY="25">
        <path
            android:fillColor="@color/navy"
            android:pathData="M12,2A7.5,7.5 0 0 1 19.5,9.5C19.5,14.1 15.3,18.9 12.8,21.6A1.09,1.09 0 0 1 11.2,21.6C8.7,18.9 4.5,14.1 4.5,9.5A7.5,7.5 0 0 1 12,2Z" />
        <path
            android:fillColor="@color/amber"
            android:pathData="M12,6.3A3.2,3.2 0 0 0 12,12.7A3.2,3.2 0 0 0 12,6.3Z" />
    </group>
</vector>
